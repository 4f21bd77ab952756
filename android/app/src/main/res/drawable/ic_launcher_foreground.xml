<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <group android:translateX="24" android:translateY="21">
    <path android:pathData="M9 27a15 15 0 0 1 30 0z" android:fillColor="@color/accent" />
    <path
      android:pathData="M3 33q5.25-3.5 10.5 0t10.5 0t10.5 0t10.5 0M13.5 40q5.25 3.5 10.5 0t10.5 0"
      android:strokeColor="@color/icon_shore"
      android:strokeLineCap="round"
      android:strokeWidth="3" />
  </group>
</vector>
