<resources>
    <color name="page">#1B1D21</color>
    <color name="link">#A3A3F4</color>
</resources>
