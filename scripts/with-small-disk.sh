#!/usr/bin/env bash
# Usage: scripts/with-small-disk.sh COMMAND…  Runs it with TEST_SMALL_DISK set to a 256 MB file system that only it sees.
set -euo pipefail

TEST_SMALL_DISK=$(mktemp -d)
export TEST_SMALL_DISK
trap 'rmdir "$TEST_SMALL_DISK"' EXIT
unshare --map-root-user --mount sh -c 'mount -t tmpfs -o size=256m tmpfs "$TEST_SMALL_DISK" && exec "$@"' sh "$@"
