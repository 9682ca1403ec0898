<resources>
    <string name="app_name">Holdfast</string>
    <string name="sos">SOS</string>
    <string name="send_sos">Send SOS</string>
    <string name="widget_description">One tap alerts your contacts. You have 5 seconds to cancel.</string>
    <string name="trigger_channel_name">Widget and shortcuts</string>
    <string name="trigger_notification_title">Holdfast is running</string>

    <!-- "Hey Google, open SOS in Holdfast" -->
    <string-array name="sos_feature_names">
        <item>SOS</item>
        <item>send SOS</item>
        <item>alert</item>
        <item>alert my contacts</item>
    </string-array>
</resources>
