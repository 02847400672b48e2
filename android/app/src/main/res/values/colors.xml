<resources>
    <color name="primary">#4F46E5</color>
</resources>
