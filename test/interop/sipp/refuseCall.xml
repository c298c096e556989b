<?xml version="1.0" encoding="UTF-8"?>
<scenario name="Refuse a call">
  <recv request="INVITE" />
  <send retrans="500">
    <![CDATA[
      SIP/2.0 STATUS_CODE Refused
      [last_Via:]
      [last_From:]
      [last_To:];tag=[pid]
      [last_Call-ID:]
      [last_CSeq:]
      Content-Length: 0
    ]]>
  </send>
  <recv request="ACK" />
</scenario>
