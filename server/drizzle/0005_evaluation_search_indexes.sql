DROP INDEX `sessions_store_status` ON `sessions`;--> statement-breakpoint
DROP INDEX `sessions_store_outcome` ON `sessions`;--> statement-breakpoint
CREATE INDEX `sessions_store_state` ON `sessions` (`store_id`,`status`,`outcome`,`reporting_time`);--> statement-breakpoint
CREATE INDEX `sessions_customer_ref` ON `sessions` (`organization_id`,`customer_ref`);