<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- The system starts a launcher shortcut as this app, so its activity need not be exported. -->
    <shortcut
        android:icon="@drawable/ic_shortcut_sos"
        android:shortcutId="send_sos"
        android:shortcutShortLabel="@string/send_sos">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.holdfast.sos.triggers.SosTriggerActivity"
            android:targetPackage="app.holdfast.sos">
            <extra android:name="reason" android:value="voice" />
        </intent>
    </shortcut>

    <!-- Any app can send the same link as the assistant, so it opens the confirmation screen. -->
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.holdfast.sos.MainActivity"
            android:targetPackage="app.holdfast.sos">
            <url-template android:value="holdfast://sos?reason=voice{&amp;feature}" />
            <parameter android:name="feature" android:key="feature" />
        </intent>
    </capability>

    <shortcut android:shortcutId="sos_feature" android:shortcutShortLabel="@string/sos">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/sos_feature_names" />
        </capability-binding>
    </shortcut>
</shortcuts>
