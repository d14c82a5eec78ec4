<resources>
    <bool name="slowleaf_light_theme">true</bool>

    <style name="Theme.Slowleaf" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/slowleaf_primary</item>
        <!-- The text cursor, the selection and its handles. -->
        <item name="colorAccent">@color/slowleaf_primary</item>
        <item name="android:colorBackground">@color/slowleaf_background</item>
        <item name="android:windowBackground">@color/slowleaf_background</item>
        <item name="android:statusBarColor">@color/slowleaf_background</item>
        <item name="android:windowLightStatusBar">@bool/slowleaf_light_theme</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:datePickerDialogTheme">@style/Theme.Slowleaf.DatePickerDialog</item>
    </style>

    <style name="Theme.Slowleaf.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="Theme.Slowleaf.DatePickerDialog" parent="Theme.AppCompat.DayNight.Dialog">
        <item name="colorAccent">@color/slowleaf_primary</item>
        <item name="android:textColorPrimary">@color/slowleaf_text</item>
        <item name="android:textColorSecondary">@color/slowleaf_muted_text</item>
        <item name="android:windowBackground">@drawable/date_picker_background</item>
        <item name="android:windowClipToOutline">true</item>
        <item name="android:datePickerStyle">@style/Widget.Slowleaf.DatePicker</item>
    </style>

    <style name="Widget.Slowleaf.DatePicker" parent="android:Widget.Material.Light.DatePicker">
        <item name="android:headerBackground">@color/slowleaf_date_picker_header</item>
    </style>
</resources>
