-- Close-ups

--> statement-breakpoint


-- Zoom and clips

--> statement-breakpoint


-- Replays

--> statement-breakpoint


-- Threads

--> statement-breakpoint


-- Standing lessons and proposals

--> statement-breakpoint


-- Students, shared journals and calendar feeds

--> statement-breakpoint


-- Search by name and public pages

--> statement-breakpoint


-- Imports

--> statement-breakpoint


