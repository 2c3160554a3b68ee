<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript names this icon, so the resource shrinker cannot see that it is used. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification"/>
