<resources>
  <string name="app_name">Morrow</string>

  <string name="no_alarm_title">No alarm set</string>
  <string name="no_alarm_body">Set one in Morrow on your phone.</string>
  <string name="start_bedtime">Start Bedtime</string>
  <string name="bedtime_unavailable">Come back the night before to start Bedtime.</string>
  <string name="window_range">Rings between %1$s and %2$s</string>
  <string name="window_off">Rings at this exact time</string>

  <string name="sleeping_title">Sleep well</string>
  <string name="notifications_off">Allow notifications to see Stop and Snooze when it rings.</string>
  <string name="open_settings">Open settings</string>
  <string name="end_bedtime">End Bedtime</string>
  <string name="end_bedtime_title">Up for the day?</string>
  <string name="end_bedtime_stop">Yes, skip this alarm</string>
  <string name="end_bedtime_cancel">No, ring on my phone</string>

  <string name="stop">Stop</string>
  <string name="snooze">Snooze %1$d min</string>
  <string name="snoozed_title">Snoozing until</string>
  <string name="greeting_title">Good morning</string>
  <string name="greeting_body">Your check-in is waiting on your phone.</string>

  <string name="bedtime_channel">Bedtime</string>
  <string name="alarm_channel">Alarm</string>
  <string name="bedtime_notification">Alarm by %1$s</string>
  <string name="service_notification">Smart wake is on</string>
</resources>
