<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by `npm run artwork`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
  android:width="288dp" android:height="288dp" android:viewportWidth="288" android:viewportHeight="288">
  <group android:translateX="144" android:translateY="144">
    <path android:pathData="M-144,-144 h288 v288 h-288 Z">
      <aapt:attr name="android:fillColor">
        <gradient android:type="radial" android:centerX="0" android:centerY="0"
          android:gradientRadius="72">
          <item android:offset="0" android:color="#669ff0dc" />
          <item android:offset="0.55" android:color="#229ff0dc" />
          <item android:offset="1" android:color="#009ff0dc" />
        </gradient>
      </aapt:attr>
    </path>
    <group android:translateX="0" android:translateY="2.4" android:scaleX="3" android:scaleY="3">
      <path android:pathData="M0.00,-10.00 L2.70,-3.72 L9.51,-3.09 L4.37,1.42 L5.88,8.09 L0.00,4.60 L-5.88,8.09 L-4.37,1.42 L-9.51,-3.09 L-2.70,-3.72 Z"
        android:fillColor="#9ff0dc" android:strokeColor="#9ff0dc"
        android:strokeWidth="3" android:strokeLineJoin="round" />
    </group>
  </group>
</vector>
