ALTER TABLE `sessions`
  DROP INDEX `sessions_store_time`,
  DROP INDEX `sessions_store_grade`,
  DROP INDEX `sessions_device_label`,
  DROP COLUMN `failed_step_mask`;--> statement-breakpoint
ALTER TABLE `sessions`
  ADD `failed_step_mask` tinyint unsigned GENERATED ALWAYS AS (1 * json_contains(failed_step_keys, '"display"') + 2 * json_contains(failed_step_keys, '"touch"') + 4 * json_contains(failed_step_keys, '"battery"') + 8 * json_contains(failed_step_keys, '"camera"') + 16 * json_contains(failed_step_keys, '"audio"') + 32 * json_contains(failed_step_keys, '"motion"') + 64 * json_contains(failed_step_keys, '"buttons"') + 128 * json_contains(failed_step_keys, '"connectivity"')) STORED,
  ADD INDEX `sessions_store_time` (`store_id`,`reporting_time`,`id`,`failed_step_mask`),
  ADD INDEX `sessions_store_grade` (`store_id`,`grade`,`reporting_time`,`id`,`status`,`failed_step_mask`),
  ADD INDEX `sessions_store_failed_steps` (`store_id`,`failed_step_mask`,`grade`,`status`,`reporting_time`),
  ADD INDEX `sessions_device_label` (`organization_id`,`device_label`,`reporting_time`,`id`,`store_id`);
