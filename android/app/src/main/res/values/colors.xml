<resources>
    <color name="navy">#0B1F4B</color>
</resources>
