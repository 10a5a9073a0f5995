<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Including one folder leaves everything else out. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="copies" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="copies" />
    </device-transfer>
</data-extraction-rules>
