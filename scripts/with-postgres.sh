#!/usr/bin/env bash
# Usage: scripts/with-postgres.sh COMMAND…  Runs it with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
# TEST_POSTGRES_CTL is a pg_ctl for it, and POSTGRES_BIN holds its tools.
set -euo pipefail

export POSTGRES_BIN=${POSTGRES_BIN:-$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)}
folder=$(mktemp -d)
port=$(node "$(dirname "$0")/free-port.js")

# PostgreSQL refuses to run as root.
as_owner=
if ((EUID == 0)); then
  chown postgres "$folder"
  as_owner='runuser -u postgres --'
fi

export TEST_POSTGRES_CTL=$folder/ctl
cat >"$TEST_POSTGRES_CTL" <<END
#!/bin/sh
cd '$folder' && exec $as_owner '$POSTGRES_BIN/pg_ctl' -D '$folder/data' -l '$folder/log' --wait "\$@" >/dev/null
END
chmod +x "$TEST_POSTGRES_CTL"

trap '"$TEST_POSTGRES_CTL" stop -m immediate || true; rm -rf "$folder"' EXIT
"$TEST_POSTGRES_CTL" initdb -o '--username=miplan --auth=trust --encoding=UTF8 --no-locale --no-sync'
printf '%s\n' "listen_addresses='127.0.0.1'" "port=$port" "unix_socket_directories='$folder'" max_connections=300 \
  >>"$folder/data/postgresql.conf"
"$TEST_POSTGRES_CTL" start

TEST_DATABASE_URL="postgres://miplan@127.0.0.1:$port/postgres" "$@"
