<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by `npm run artwork`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="54" android:translateY="54">
    <path android:pathData="M-54,-54 h108 v108 h-108 Z" android:fillColor="#120f20" />
    <path android:pathData="M-54,-54 h108 v108 h-108 Z">
      <aapt:attr name="android:fillColor">
        <gradient android:type="radial" android:centerX="0" android:centerY="0"
          android:gradientRadius="80">
          <item android:offset="0" android:color="#ff2c2158" />
          <item android:offset="0.55" android:color="#552c2158" />
          <item android:offset="1" android:color="#002c2158" />
        </gradient>
      </aapt:attr>
    </path>
  </group>
</vector>
