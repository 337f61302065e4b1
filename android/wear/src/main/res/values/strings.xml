<resources>
    <string name="app_name">Loopin</string>
    <string name="nearest">Nearest</string>
    <string name="go_now_description">Go Now, %1$s</string>
    <string name="data_credit">© OpenStreetMap contributors · Refuge Restrooms</string>
    <string name="north_is_up">North is up</string>
    <string name="open_settings">Open settings</string>
    <string name="quick_pin">Quick Pin</string>
    <string name="tap_a_type">Tap a type to save it here</string>
    <string name="waiting_for_fix">Waiting for a good fix</string>
    <string name="not_sent">Not sent</string>
    <string name="done">Done</string>
</resources>
