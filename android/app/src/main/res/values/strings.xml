<resources>
    <string name="app_name">Seenroom</string>
</resources>
