<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names the notification icon, so the resource shrinker would drop it.
     This file is not keep.xml, because React Native's bundler writes one of that name. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
