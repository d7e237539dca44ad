<resources>
    <color name="primary">#15803D</color>
    <color name="background">#F9FAFB</color>
    <color name="splash_background">#166534</color>
</resources>
