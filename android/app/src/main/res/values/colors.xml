<resources>
    <color name="background">#F8FAFC</color>
    <color name="primary">#2563EB</color>
    <color name="sos_gradient_start">#DC2626</color>
    <color name="sos_gradient_end">#B91C1C</color>
</resources>
