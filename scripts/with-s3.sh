#!/usr/bin/env bash
# Usage: scripts/with-s3.sh COMMAND…  Runs it with TEST_S3_URL set to a throwaway MinIO on loopback, keys included.
set -euo pipefail

command -v minio >/dev/null || { echo 'minio is not on PATH. conda-forge has it, as minio-server.' >&2; exit 1; }
folder=$(mktemp -d)
address=127.0.0.1:$(node "$(dirname "$0")/free-port.js")
secret=$(node -p 'crypto.randomUUID()')

MINIO_ROOT_USER=miplan MINIO_ROOT_PASSWORD=$secret MINIO_UPDATE=off MINIO_BROWSER=off \
  minio server --quiet --address "$address" --certs-dir "$folder/certs" "$folder/data" >"$folder/log" 2>&1 &
minio=$!
trap 'kill $minio; wait $minio || true; rm -rf "$folder"' EXIT
curl --silent --fail --noproxy '*' --retry 60 --retry-delay 1 --retry-all-errors "http://$address/minio/health/cluster" ||
  { cat "$folder/log" >&2; exit 1; }

TEST_S3_URL="http://miplan:$secret@$address" "$@"
