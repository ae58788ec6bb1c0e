<resources>
    <color name="espresso">#4A3629</color>
    <color name="gold">#E3B778</color>
    <color name="accent">#7A6360</color>
</resources>
