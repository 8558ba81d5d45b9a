<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by `npm run artwork`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="54" android:translateY="54">
    <group android:translateX="-19" android:translateY="-18.767" android:scaleX="0.292" android:scaleY="0.292">
      <path android:pathData="M0.00,-10.00 L2.70,-3.72 L9.51,-3.09 L4.37,1.42 L5.88,8.09 L0.00,4.60 L-5.88,8.09 L-4.37,1.42 L-9.51,-3.09 L-2.70,-3.72 Z"
        android:fillColor="#ffd9a0" android:strokeColor="#ffd9a0"
        android:strokeWidth="3" android:strokeLineJoin="round" />
    </group>
    <group android:translateX="21" android:translateY="-16.833" android:scaleX="0.208" android:scaleY="0.208">
      <path android:pathData="M0.00,-10.00 L2.70,-3.72 L9.51,-3.09 L4.37,1.42 L5.88,8.09 L0.00,4.60 L-5.88,8.09 L-4.37,1.42 L-9.51,-3.09 L-2.70,-3.72 Z"
        android:fillColor="#ffb3c7" android:strokeColor="#ffb3c7"
        android:strokeWidth="3" android:strokeLineJoin="round" />
    </group>
    <group android:translateX="24" android:translateY="13.2" android:scaleX="0.25" android:scaleY="0.25">
      <path android:pathData="M0.00,-10.00 L2.70,-3.72 L9.51,-3.09 L4.37,1.42 L5.88,8.09 L0.00,4.60 L-5.88,8.09 L-4.37,1.42 L-9.51,-3.09 L-2.70,-3.72 Z"
        android:fillColor="#b9c4ff" android:strokeColor="#b9c4ff"
        android:strokeWidth="3" android:strokeLineJoin="round" />
    </group>
    <group android:translateX="-25" android:translateY="11.133" android:scaleX="0.167" android:scaleY="0.167">
      <path android:pathData="M0.00,-10.00 L2.70,-3.72 L9.51,-3.09 L4.37,1.42 L5.88,8.09 L0.00,4.60 L-5.88,8.09 L-4.37,1.42 L-9.51,-3.09 L-2.70,-3.72 Z"
        android:fillColor="#c9f0a8" android:strokeColor="#c9f0a8"
        android:strokeWidth="3" android:strokeLineJoin="round" />
    </group>
    <group android:translateX="11" android:translateY="-26.883" android:scaleX="0.146" android:scaleY="0.146">
      <path android:pathData="M0.00,-10.00 L2.70,-3.72 L9.51,-3.09 L4.37,1.42 L5.88,8.09 L0.00,4.60 L-5.88,8.09 L-4.37,1.42 L-9.51,-3.09 L-2.70,-3.72 Z"
        android:fillColor="#e2b8ff" android:strokeColor="#e2b8ff"
        android:strokeWidth="3" android:strokeLineJoin="round" />
    </group>
    <path android:pathData="M-54,-54 h108 v108 h-108 Z">
      <aapt:attr name="android:fillColor">
        <gradient android:type="radial" android:centerX="0" android:centerY="0"
          android:gradientRadius="42">
          <item android:offset="0" android:color="#669ff0dc" />
          <item android:offset="0.55" android:color="#229ff0dc" />
          <item android:offset="1" android:color="#009ff0dc" />
        </gradient>
      </aapt:attr>
    </path>
    <group android:translateX="0" android:translateY="1.4" android:scaleX="1.75" android:scaleY="1.75">
      <path android:pathData="M0.00,-10.00 L2.70,-3.72 L9.51,-3.09 L4.37,1.42 L5.88,8.09 L0.00,4.60 L-5.88,8.09 L-4.37,1.42 L-9.51,-3.09 L-2.70,-3.72 Z"
        android:fillColor="#9ff0dc" android:strokeColor="#9ff0dc"
        android:strokeWidth="3" android:strokeLineJoin="round" />
    </group>
  </group>
</vector>
