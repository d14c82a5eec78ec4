<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Older versions follow allowBackup="false" in the manifest. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
        <exclude domain="device_root" path="." />
        <exclude domain="device_file" path="." />
        <exclude domain="device_database" path="." />
        <exclude domain="device_sharedpref" path="." />
    </cloud-backup>
    <!-- Everything moves to a new phone but Notifee's list of pending reminders: the jobs behind
         it stay on the old phone, so the list would name reminders that never fire. -->
    <device-transfer>
        <exclude domain="database" path="notifee_core_database" />
    </device-transfer>
</data-extraction-rules>
