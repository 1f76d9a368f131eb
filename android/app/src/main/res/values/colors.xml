<resources>
    <color name="accent">#FFC53D</color>
    <color name="background">#F4F7FA</color>
    <color name="bootsplash_background">#0C2743</color>
    <color name="primary">#0B63B6</color>
</resources>
