<resources>
    <color name="slowleaf_background">#F7F1E8</color>
    <color name="slowleaf_surface">#FFFCF7</color>
    <color name="slowleaf_text">#2A1E16</color>
    <color name="slowleaf_muted_text">#6B5B4D</color>
    <color name="slowleaf_primary">#7A3E1D</color>
    <color name="slowleaf_date_picker_header">#7A3E1D</color>
    <color name="ic_launcher_background">#7A3E1D</color>
</resources>
