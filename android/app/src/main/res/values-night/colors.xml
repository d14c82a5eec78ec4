<resources>
    <color name="slowleaf_background">#17120E</color>
    <color name="slowleaf_surface">#221B15</color>
    <color name="slowleaf_text">#F2E8DB</color>
    <color name="slowleaf_muted_text">#B6A694</color>
    <color name="slowleaf_primary">#E5A56B</color>
    <color name="slowleaf_date_picker_header">#4A2E19</color>
</resources>
