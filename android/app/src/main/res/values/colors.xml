<resources>
    <color name="page">#F4F4F5</color>
    <color name="link">#5454A9</color>
    <color name="icon_background">#16181B</color>
</resources>
