<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <!-- Dependencies merge INTERNET in, and ML Kit would use it to upload usage metrics. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
