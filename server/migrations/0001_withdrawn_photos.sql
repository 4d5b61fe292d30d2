CREATE TABLE "withdrawn_photos" (
	"care_link_id" uuid NOT NULL,
	"path" uuid NOT NULL,
	CONSTRAINT "withdrawn_photos_care_link_id_path_pk" PRIMARY KEY("care_link_id","path")
);
--> statement-breakpoint
ALTER TABLE "withdrawn_photos" ADD CONSTRAINT "withdrawn_photos_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- Until now nothing told a withdrawn photo from an upload whose write is on its way. Attaching one opens it again.
INSERT INTO "withdrawn_photos"
SELECT "care_link_id", "path" FROM "files"
EXCEPT SELECT "care_link_id", ("log" ->> 'photoPath')::uuid FROM "meal_states"
EXCEPT SELECT "care_link_id", "image_path" FROM "messages"
EXCEPT SELECT "care_link_id", "file_path" FROM "reports" WHERE NOT "removed";
