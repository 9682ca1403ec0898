<!-- From Android 12, allowBackup="false" no longer stops a transfer to a new phone, which would
     copy the outbox and a token that the new phone cannot decrypt. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
