<resources>
    <color name="brand">#FF8A3C</color>
    <color name="brand_text">#B04600</color>
    <color name="ground">#FFFFFF</color>
</resources>
