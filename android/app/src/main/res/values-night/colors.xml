<resources>
    <color name="primary">#4ADE80</color>
    <color name="background">#000000</color>
    <color name="splash_background">#14532D</color>
</resources>
