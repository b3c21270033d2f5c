<resources>
    <color name="page">#000000</color>
    <color name="accent_outline">#FF5B5B</color>
</resources>
