<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Including one folder leaves everything else out. -->
<full-backup-content>
    <include domain="file" path="copies" requireFlags="clientSideEncryption" />
    <include domain="file" path="copies" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
