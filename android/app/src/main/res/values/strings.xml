<resources>
    <string name="app_name">Holdfast</string>
</resources>
