<resources>
    <color name="accent">#2563EB</color>
    <color name="page">#F9FAFB</color>
</resources>
