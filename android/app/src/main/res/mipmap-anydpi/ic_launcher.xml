<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/espresso" />
    <foreground android:drawable="@drawable/landolt_ring" />
    <monochrome android:drawable="@drawable/landolt_ring" />
</adaptive-icon>
