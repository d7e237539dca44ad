<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Notifee declares it. Without it, the system refuses every connection. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
