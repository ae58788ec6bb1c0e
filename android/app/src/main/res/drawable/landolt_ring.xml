<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:rotation="-45" android:pivotX="54" android:pivotY="54">
        <path android:fillColor="@color/gold"
            android:pathData="M73.6,50 A20,20 0,1 0,73.6,58 H65.31 A12,12 0,1 1,65.31,50 Z" />
    </group>
</vector>
