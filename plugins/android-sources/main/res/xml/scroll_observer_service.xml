<?xml version="1.0" encoding="utf-8"?>
<!-- notificationTimeout is a debounce, and a dropped event is dropped distance. -->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
  android:accessibilityEventTypes="typeViewScrolled|typeViewTextChanged"
  android:accessibilityFeedbackType="feedbackGeneric"
  android:canRetrieveWindowContent="false"
  android:description="@string/scroll_observer_description"
  android:isAccessibilityTool="false"
  android:notificationTimeout="0"
  android:summary="@string/scroll_observer_summary" />
