<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds keep INTERNET, because they load their JavaScript from Metro. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
