<resources>
    <color name="primary">#4F46E5</color>
    <color name="header">#4F46E5</color>
</resources>
