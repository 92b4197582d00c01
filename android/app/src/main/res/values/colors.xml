<resources>
    <color name="brand">#1B5E3A</color>
    <color name="accent">#1B5E3A</color>
</resources>
