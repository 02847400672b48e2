<resources>
    <color name="primary">#B4BDFF</color>
    <color name="header">#3730A3</color>
</resources>
