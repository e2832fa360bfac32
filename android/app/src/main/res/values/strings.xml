<resources>
    <string name="app_name">Houselights</string>
</resources>
