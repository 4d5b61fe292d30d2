#!/usr/bin/env bash
# Usage: scripts/with-postgres.sh COMMAND…  Runs it with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
set -euo pipefail

bin=${POSTGRES_BIN:-$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)}
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log('' + s.address().port); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner=()
if ((EUID == 0)); then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
pg() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'pg pg_ctl stop -m immediate || true; rm -rf "$folder"' EXIT
pg initdb --username=miplan --auth=trust --encoding=UTF8 --no-locale --no-sync
pg pg_ctl start --wait -l "$folder/log" -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300"

TEST_DATABASE_URL="postgres://miplan@127.0.0.1:$port/postgres" "$@"
