<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by `npm run artwork`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <group android:translateX="12" android:translateY="12">
    <group android:translateX="0" android:translateY="0.767" android:scaleX="0.958" android:scaleY="0.958">
      <path android:pathData="M0.00,-10.00 L2.70,-3.72 L9.51,-3.09 L4.37,1.42 L5.88,8.09 L0.00,4.60 L-5.88,8.09 L-4.37,1.42 L-9.51,-3.09 L-2.70,-3.72 Z"
        android:fillColor="#ffffff" android:strokeColor="#ffffff"
        android:strokeWidth="3" android:strokeLineJoin="round" />
    </group>
  </group>
</vector>
