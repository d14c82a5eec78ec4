<resources>
    <bool name="slowleaf_light_theme">false</bool>

    <style name="Widget.Slowleaf.DatePicker" parent="android:Widget.Material.DatePicker">
        <item name="android:headerBackground">@color/slowleaf_date_picker_header</item>
    </style>
</resources>
