<resources>
    <color name="page">#120f20</color>
    <color name="accent">#9ff0dc</color>
</resources>
