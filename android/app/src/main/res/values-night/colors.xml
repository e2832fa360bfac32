<resources>
    <color name="brand_text">#FFA365</color>
    <color name="ground">#120E0C</color>
</resources>
