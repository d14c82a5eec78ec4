<resources>
    <!-- From Android 12 the system draws the launch screen from these attributes. -->
    <style name="Theme.Slowleaf.Launch">
        <item name="android:windowSplashScreenBackground">@color/slowleaf_background</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_leaf</item>
    </style>
</resources>
