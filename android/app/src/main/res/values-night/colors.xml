<resources>
    <color name="background">#09121C</color>
    <color name="primary">#66B3FF</color>
</resources>
