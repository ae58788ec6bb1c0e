<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@android:color/white" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/espresso" />
            <corners android:radius="26dp" />
        </shape>
    </item>
    <item android:width="144dp" android:height="144dp" android:gravity="center" android:drawable="@drawable/landolt_ring" />
</layer-list>
