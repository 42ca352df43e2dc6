<resources>
    <color name="background">#0B0E11</color>
    <color name="primary">#6ECFA3</color>
</resources>
