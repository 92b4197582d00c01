<resources>
    <color name="accent">#8FD9A5</color>
</resources>
