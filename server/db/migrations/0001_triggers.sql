CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER approval_steps_append_only BEFORE UPDATE OR DELETE ON approval_steps
	FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER payments_never_deleted BEFORE DELETE ON payments
	FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER payments_only_reversed BEFORE UPDATE ON payments
	FOR EACH ROW WHEN (
		OLD.reversed_at IS NOT NULL
		OR (OLD.id, OLD.entry, OLD.loan_id, OLD.amount, OLD.paid_on, OLD.reference, OLD.settle, OLD.recorded_by, OLD.recorded_at)
			IS DISTINCT FROM
			(NEW.id, NEW.entry, NEW.loan_id, NEW.amount, NEW.paid_on, NEW.reference, NEW.settle, NEW.recorded_by, NEW.recorded_at)
	) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE FUNCTION remember_owner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF NOT NEW.owner_id = ANY (NEW.owner_ids) THEN
		NEW.owner_ids := NEW.owner_ids || NEW.owner_id;
	END IF;
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER applications_remember_owner BEFORE INSERT OR UPDATE OF owner_id ON applications
	FOR EACH ROW EXECUTE FUNCTION remember_owner();
--> statement-breakpoint
CREATE FUNCTION raise_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.revision := OLD.revision + 1;
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER loans_raise_revision BEFORE UPDATE ON loans
	FOR EACH ROW EXECUTE FUNCTION raise_revision();
--> statement-breakpoint
CREATE FUNCTION copy_customer_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	-- The lock makes a rename at the same moment wait, so that it reaches this loan too.
	SELECT name, search_name, search_name || ' ' || NEW.number_key
		INTO NEW.customer_name, NEW.search_name, NEW.search_text
		FROM customers WHERE id = NEW.customer_id FOR SHARE;
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER loans_copy_customer_name BEFORE INSERT OR UPDATE OF customer_id, number_key ON loans
	FOR EACH ROW EXECUTE FUNCTION copy_customer_name();
--> statement-breakpoint
CREATE FUNCTION refresh_customer_loans() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE loans SET customer_id = NEW.id WHERE customer_id = NEW.id;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER customers_refresh_loans AFTER UPDATE ON customers
	FOR EACH ROW EXECUTE FUNCTION refresh_customer_loans();
--> statement-breakpoint
CREATE FUNCTION release_loans() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	-- Left with someone who no longer does recovery, an overdue loan would be on nobody's list.
	WITH released AS (UPDATE loans SET assignee_id = NULL WHERE assignee_id = NEW.id RETURNING id)
	INSERT INTO loan_events (loan_id, kind, at, from_id) SELECT id, 'handover', now(), NEW.id FROM released;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER users_release_loans AFTER UPDATE OF role, disabled ON users
	FOR EACH ROW WHEN (NEW.role <> 'recovery' OR NEW.disabled) EXECUTE FUNCTION release_loans();
--> statement-breakpoint
-- A finer sample lets the planner tell a common name from a rare one.
ALTER TABLE customers ALTER search_text SET STATISTICS 1000;
--> statement-breakpoint
ALTER TABLE loans ALTER search_text SET STATISTICS 1000;
--> statement-breakpoint
CREATE TRIGGER loan_events_append_only BEFORE UPDATE OR DELETE ON loan_events
	FOR EACH ROW EXECUTE FUNCTION refuse_change();
