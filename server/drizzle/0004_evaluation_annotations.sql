CREATE TABLE `comments` (
	`id` bigint unsigned AUTO_INCREMENT NOT NULL,
	`session_id` varchar(36) NOT NULL,
	`user_id` varchar(36) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`text` varchar(2000) NOT NULL,
	CONSTRAINT `comments_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `outcomes` (
	`id` bigint unsigned AUTO_INCREMENT NOT NULL,
	`session_id` varchar(36) NOT NULL,
	`user_id` varchar(36) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`kind` enum('purchased','declined','voided') NOT NULL,
	`amount_paid` int,
	`purchase_date` date,
	`reason` varchar(500),
	CONSTRAINT `outcomes_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `photo_removals` (
	`id` bigint unsigned AUTO_INCREMENT NOT NULL,
	`session_id` varchar(36) NOT NULL,
	`user_id` varchar(36) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`lens` enum('front','rear') NOT NULL,
	`reason` varchar(500) NOT NULL,
	CONSTRAINT `photo_removals_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `serial_corrections` (
	`id` bigint unsigned AUTO_INCREMENT NOT NULL,
	`session_id` varchar(36) NOT NULL,
	`user_id` varchar(36) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`field` enum('serial','secondarySerial') NOT NULL,
	`previous_serial` varchar(20),
	`serial` varchar(20) NOT NULL,
	`reversed_serial` varchar(20) GENERATED ALWAYS AS (reverse(`serial`)) VIRTUAL,
	`reason` varchar(500) NOT NULL,
	CONSTRAINT `serial_corrections_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
DROP INDEX `sessions_store_status_time` ON `sessions`;--> statement-breakpoint
DROP INDEX `sessions_organization_time` ON `sessions`;--> statement-breakpoint
DROP INDEX `sessions_serial` ON `sessions`;--> statement-breakpoint
DROP INDEX `sessions_secondary_serial` ON `sessions`;--> statement-breakpoint
ALTER TABLE `sessions` ADD `reversed_customer_ref` varchar(40) GENERATED ALWAYS AS (reverse(`customer_ref`)) VIRTUAL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `has_missing_photos` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `outcome` enum('purchased','declined','voided');--> statement-breakpoint
ALTER TABLE `sessions` ADD `amount_paid` int;--> statement-breakpoint
ALTER TABLE `sessions` ADD `purchase_date` date;--> statement-breakpoint
ALTER TABLE `sessions` ADD `corrected_serial` varchar(20);--> statement-breakpoint
ALTER TABLE `sessions` ADD `corrected_secondary_serial` varchar(20);--> statement-breakpoint
ALTER TABLE `sessions` ADD `is_serial_missing` boolean GENERATED ALWAYS AS (coalesce(`serial`, `secondary_serial`, `corrected_serial`, `corrected_secondary_serial`) is null) VIRTUAL;--> statement-breakpoint
ALTER TABLE `comments` ADD CONSTRAINT `comments_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `comments` ADD CONSTRAINT `comments_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `outcomes` ADD CONSTRAINT `outcomes_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `outcomes` ADD CONSTRAINT `outcomes_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `photo_removals` ADD CONSTRAINT `photo_removals_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `photo_removals` ADD CONSTRAINT `photo_removals_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `serial_corrections` ADD CONSTRAINT `serial_corrections_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `serial_corrections` ADD CONSTRAINT `serial_corrections_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `serial_corrections_reversed_serial` ON `serial_corrections` (`reversed_serial`);--> statement-breakpoint
CREATE INDEX `sessions_store_status` ON `sessions` (`store_id`,`status`,`reporting_time`,`id`,`outcome`);--> statement-breakpoint
CREATE INDEX `sessions_store_outcome` ON `sessions` (`store_id`,`outcome`,`reporting_time`,`id`,`status`);--> statement-breakpoint
CREATE INDEX `sessions_store_grade` ON `sessions` (`store_id`,`grade`,`reporting_time`,`id`,`status`);--> statement-breakpoint
CREATE INDEX `sessions_store_technician` ON `sessions` (`store_id`,`technician_name`,`reporting_time`);--> statement-breakpoint
CREATE INDEX `sessions_store_missing_serial` ON `sessions` (`store_id`,`is_serial_missing`,`reporting_time`,`id`,`outcome`);--> statement-breakpoint
CREATE INDEX `sessions_store_missing_photos` ON `sessions` (`store_id`,`has_missing_photos`,`reporting_time`);--> statement-breakpoint
CREATE INDEX `sessions_store_purchase_date` ON `sessions` (`store_id`,`purchase_date`,`reporting_time`);--> statement-breakpoint
CREATE INDEX `sessions_device_label` ON `sessions` (`organization_id`,`device_label`);--> statement-breakpoint
CREATE INDEX `sessions_reversed_customer_ref` ON `sessions` (`organization_id`,`reversed_customer_ref`);