#!/usr/bin/env bash
# Usage: AHIZE_API_URL=... AHIZE_API_KEY=... upload-recording.sh CALL_ID WAV_PATH
set -euo pipefail

call_id=$1
wav_path=$2
byte_count=$(wc -c <"$wav_path")
WAV_HEADER_BYTE_COUNT=44

send_request() {
  curl --fail --silent --show-error --retry 5 "$@"
}

post_to_function() {
  # The key is read from stdin, which keeps it out of the process list.
  send_request "$AHIZE_API_URL$1" --header @- --data-urlencode "callId=$call_id" "${@:2}" \
    <<<"Authorization: Bearer $AHIZE_API_KEY"
}

# The file of an unanswered call has no samples.
[ "$byte_count" -gt "$WAV_HEADER_BYTE_COUNT" ] || exit 0

upload_url=$(post_to_function /v1/recordings --data "bytes=$byte_count&contentType=audio/wav" | jq -r .uploadUrl)
send_request "$upload_url" --header 'Content-Type: audio/wav' --upload-file "$wav_path"
post_to_function /v1/recordings/done >/dev/null
